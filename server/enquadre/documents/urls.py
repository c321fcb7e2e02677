from django.urls import path
from rest_framework.routers import SimpleRouter

from enquadre.documents.views.documents import DocumentViewSet
from enquadre.documents.views.pages import CopyPageView, SignaturePageView
from enquadre.documents.views.templates import DocumentPrefillView, DocumentTemplatesView
from enquadre.patient_links.models import LinkPurpose
from enquadre.patient_links.services import get_link_route

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("documents", DocumentViewSet, basename="documents")

urlpatterns = [
    *router.urls,
    path("document-prefill", DocumentPrefillView.as_view()),
    path("document-templates", DocumentTemplatesView.as_view()),
    path(get_link_route(LinkPurpose.DOCUMENT), SignaturePageView.as_view()),
    path(get_link_route(LinkPurpose.DOCUMENT_PDF), CopyPageView.as_view()),
]
