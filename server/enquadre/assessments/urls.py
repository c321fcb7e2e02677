from django.urls import path
from rest_framework.routers import SimpleRouter

from enquadre.assessments import views
from enquadre.assessments.link_page import ScaleLinkView
from enquadre.patient_links.models import LinkPurpose
from enquadre.patient_links.services import get_link_route

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("assessments/invitations", views.AssessmentInvitationViewSet, basename="assessments")
router.register("assessment-results", views.AssessmentResultViewSet, basename="assessment-results")
router.register("risk-flags", views.RiskFlagViewSet, basename="risk-flags")

urlpatterns = [
    path("scales", views.ScaleListView.as_view()),
    path(get_link_route(LinkPurpose.ASSESSMENT), ScaleLinkView.as_view()),
    *router.urls,
]
