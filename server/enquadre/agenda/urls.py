from django.urls import path
from rest_framework.routers import SimpleRouter

from enquadre.agenda.views.patients import PatientAgendaViewSet
from enquadre.agenda.views.series import HolidayListView, SchedulePreviewView, SeriesViewSet
from enquadre.agenda.views.sessions import SessionViewSet
from enquadre.agenda.views.time_off import TimeOffViewSet

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("sessions", SessionViewSet, basename="sessions")
router.register("series", SeriesViewSet, basename="series")
router.register("time-off", TimeOffViewSet, basename="time-off")
router.register("patients", PatientAgendaViewSet, basename="patients")

urlpatterns = [
    path("holidays", HolidayListView.as_view()),
    path("schedule-preview", SchedulePreviewView.as_view()),
    *router.urls,
]
