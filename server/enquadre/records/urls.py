from django.urls import path
from rest_framework.routers import SimpleRouter

from enquadre.patient_links.models import LinkPurpose
from enquadre.patient_links.services import get_link_route
from enquadre.records.anamnesis.views import AnamnesisPageView, AnamnesisViewSet
from enquadre.records.views.formulations import FormulationViewSet
from enquadre.records.views.notes import NoteViewSet

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("anamneses", AnamnesisViewSet, basename="anamneses")
router.register("formulations", FormulationViewSet, basename="formulations")
router.register("notes", NoteViewSet, basename="notes")

urlpatterns = [
    path(get_link_route(LinkPurpose.ANAMNESIS), AnamnesisPageView.as_view()),
    *router.urls,
]
