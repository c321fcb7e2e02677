from typing import Any

from django.db.models import QuerySet
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer

from enquadre.core.pagination import NewestFirstPagination
from enquadre.records.queries import NEWEST_NOTE_FIRST

# Each row carries whole texts, so a page is shorter than the default.
TEXT_PAGE_SIZE = 10


class NotePagination(NewestFirstPagination):
    page_size = TEXT_PAGE_SIZE
    ordering = NEWEST_NOTE_FIRST


class RevisionPagination(NewestFirstPagination):
    page_size = TEXT_PAGE_SIZE
    ordering = "-revision_number"


def build_revision_page(
    request: Request, revisions: QuerySet[Any], serializer_class: type[Serializer[Any]]
) -> Response:
    pagination = RevisionPagination()
    page = pagination.paginate_queryset(revisions, request)
    return pagination.get_paginated_response(serializer_class(page, many=True).data)
