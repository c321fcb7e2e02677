from django.urls import path

from enquadre.calendar_sync.client import CALLBACK_PATH
from enquadre.calendar_sync.views import (
    CalendarAuthorizationView,
    CalendarSyncView,
    CalendarView,
    handle_oauth_callback,
)

urlpatterns = [
    path("calendar", CalendarView.as_view()),
    path("calendar/authorization", CalendarAuthorizationView.as_view()),
    path("calendar/sync", CalendarSyncView.as_view()),
    path(CALLBACK_PATH, handle_oauth_callback),
]
