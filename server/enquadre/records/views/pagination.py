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
