import hmac
import json
from http import HTTPStatus

from django.conf import settings
from django.http import HttpRequest, HttpResponse, HttpResponseForbidden
from django.utils.crypto import constant_time_compare
from django.utils.decorators import method_decorator
from django.views import View
from django.views.decorators.csrf import csrf_exempt

from enquadre.reminders.delivery_statuses import apply_status_event
from enquadre.reminders.replies import apply_tap_event, apply_text_event
from enquadre.reminders.webhook_events import StatusEvent, TapEvent, TextEvent, parse_events

# WhatsApp's documented maximum, which is above Django's limit for `request.body`.
MAX_BODY_BYTES = 3 * 1024 * 1024


def compute_signature(body: bytes) -> str:
    return "sha256=" + hmac.new(settings.WHATSAPP_APP_SECRET.encode(), body, "sha256").hexdigest()


@method_decorator(csrf_exempt, name="dispatch")
class WhatsAppWebhookView(View):
    def get(self, request: HttpRequest) -> HttpResponse:
        """Answer the subscription handshake."""
        expected_token = settings.WHATSAPP_VERIFY_TOKEN
        is_verified = expected_token and constant_time_compare(
            request.GET.get("hub.verify_token", ""), expected_token
        )
        if not is_verified or request.GET.get("hub.mode") != "subscribe":
            return HttpResponseForbidden()
        return HttpResponse(request.GET.get("hub.challenge", ""), content_type="text/plain")

    def post(self, request: HttpRequest) -> HttpResponse:
        """Apply each event. WhatsApp repeats a request that fails, and every event is safe to repeat."""
        body = request.read(MAX_BODY_BYTES + 1)
        if len(body) > MAX_BODY_BYTES:
            return HttpResponse(status=HTTPStatus.REQUEST_ENTITY_TOO_LARGE)
        signature = request.headers.get("X-Hub-Signature-256", "")
        if not settings.WHATSAPP_APP_SECRET or not constant_time_compare(signature, compute_signature(body)):
            return HttpResponseForbidden()

        for event in parse_events(json.loads(body)):
            match event:
                case StatusEvent():
                    apply_status_event(event)
                case TapEvent():
                    apply_tap_event(event)
                case TextEvent():
                    apply_text_event(event)
        return HttpResponse()
