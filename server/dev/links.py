from uuid import UUID

from django.utils import timezone
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from dev.views import DevView
from enquadre.core.invalidation import publish_invalidation
from enquadre.patient_links.models import LinkPurpose, PatientLink


class ExpireLinksView(DevView):
    """Makes a patient's links expire now, so that a browser test need not wait 7 days."""

    def post(self, request: Request, patient_id: UUID) -> Response:
        links = PatientLink.unscoped.filter(patient_id=patient_id)
        links.update(expires_at=timezone.now())
        for link in links:
            publish_invalidation(link.account_id, (LinkPurpose(link.purpose).resource,))
        return Response(status=status.HTTP_204_NO_CONTENT)
