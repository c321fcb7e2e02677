from django.urls import path

from dev.google_calendar.views import change_account, change_event, show_calendar, show_consent

urlpatterns = [
    path("dev/calendar", show_calendar),
    path("dev/calendar/consent", show_consent),
    path("dev/calendar/<str:email>", show_calendar, name="dev-calendar"),
    path("dev/calendar/<str:email>/actions", change_account, name="dev-calendar-account"),
    path("dev/calendar/<str:email>/events/<str:event_id>", change_event, name="dev-calendar-event"),
]
