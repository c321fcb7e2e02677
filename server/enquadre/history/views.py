from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from enquadre.core.serializers import parse_input
from enquadre.core.views import AccountScopedView
from enquadre.history.serializers import HistoryPageSerializer, HistoryQuerySerializer, format_cursor
from enquadre.history.timeline import list_events


class HistoryView(AccountScopedView):
    @extend_schema(parameters=[HistoryQuerySerializer], responses=HistoryPageSerializer)
    def get(self, request: Request) -> Response:
        """A patient's timeline, newest first. It holds no clinical text."""
        query = parse_input(HistoryQuerySerializer, request.query_params)
        events, next_position = list_events(query["patient"], before=query.get("cursor"))
        return Response({"results": events, "next_cursor": next_position and format_cursor(next_position)})
