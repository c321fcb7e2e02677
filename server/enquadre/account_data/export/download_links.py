"""Short-lived addresses from which a browser streams the export, so the app never holds it in memory."""

from datetime import timedelta

from django.conf import settings
from django.core import signing
from django.urls import reverse
from django.utils import timezone

from enquadre.account_data.export.services import find_current_export
from enquadre.account_data.models import AccountExport, ExportState
from enquadre.core.errors import ConflictError

LINK_LIFETIME = timedelta(minutes=10)
SIGNING_SALT = "account-export"


def build_download_url() -> str:
    export = find_current_export()
    if export is None or export.state != ExportState.READY:
        raise ConflictError(code="export_not_ready", message="The account has no export with state=ready")
    token = signing.dumps(export.id.hex, salt=SIGNING_SALT)
    return settings.PUBLIC_URL + reverse("export-file", args=[token])


def find_linked_export(token: str) -> AccountExport | None:
    try:
        export_id = signing.loads(token, salt=SIGNING_SALT, max_age=LINK_LIFETIME)
    except signing.BadSignature:
        return None
    return AccountExport.unscoped.filter(id=export_id, expires_at__gt=timezone.now()).first()
