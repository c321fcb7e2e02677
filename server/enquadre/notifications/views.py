from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from enquadre.core.serializers import parse_input
from enquadre.core.views import AccountScopedViewSet
from enquadre.notifications.models import Notification
from enquadre.notifications.serializers import (
    MarkReadSerializer,
    NotificationSerializer,
    UnreadCountSerializer,
)


class NotificationViewSet(mixins.ListModelMixin, AccountScopedViewSet[Notification]):
    """Alerts for the account's owner, newest first."""

    queryset = Notification.objects.all()
    serializer_class = NotificationSerializer

    @extend_schema(responses=UnreadCountSerializer)
    @action(detail=False, url_path="unread-count")
    def get_unread_count(self, request: Request) -> Response:
        return Response({"unread_count": self.get_queryset().filter(read_at=None).count()})

    @extend_schema(request=MarkReadSerializer, responses={204: None})
    @action(detail=False, methods=["post"], url_path="mark-read")
    def mark_read(self, request: Request) -> Response:
        created_until = parse_input(MarkReadSerializer, request.data)["created_until"]
        self.get_queryset().filter(read_at=None, created_at__lte=created_until).update(read_at=timezone.now())
        self.invalidate_resource()
        return Response(status=status.HTTP_204_NO_CONTENT)
