from typing import Any

from django.db.models import Max, Q
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.utils import timezone

from dev.whatsapp.channel import UNREACHABLE_PHONE_SUFFIX
from dev.whatsapp.models import ChatMessage
from dev.whatsapp.webhook_client import build_incoming_message, post_webhook
from enquadre.patients.models import Patient

MAX_CHAT_COUNT = 40


def get_contact_name(phone: str) -> str:
    patient = Patient.unscoped.filter(Q(phone=phone) | Q(guardian_phone=phone)).order_by("created_at").last()
    return patient.contact_name if patient else phone


def list_chats() -> list[dict[str, Any]]:
    chats = ChatMessage.objects.values("phone").annotate(last_message_at=Max("created_at"))
    latest_chats = chats.order_by("-last_message_at")[:MAX_CHAT_COUNT]
    return [{**chat, "name": get_contact_name(chat["phone"])} for chat in latest_chats]


def show_chat(request: HttpRequest, phone: str | None = None) -> HttpResponse:
    """Show the chat of `phone` or, without one, the chat with the latest message."""
    chats = list_chats()
    selected_phone = phone or (chats[0]["phone"] if chats else "")
    context = {
        "chats": chats,
        "phone": selected_phone,
        "name": get_contact_name(selected_phone),
        "chat_messages": ChatMessage.objects.filter(phone=selected_phone).order_by("-created_at"),
        "unreachable_phone_suffix": UNREACHABLE_PHONE_SUFFIX,
    }
    with timezone.override("America/Sao_Paulo"):
        return render(request, "whatsapp/chat.html", context)


def send_reply(request: HttpRequest, phone: str) -> HttpResponse:
    text = request.POST["text"]
    message = ChatMessage.objects.create(phone=phone, is_from_patient=True, content={"text": text})
    fields: dict[str, Any] = {"type": "text", "text": {"body": text}}
    if "payload" in request.POST:
        fields = {"type": "button", "button": {"payload": request.POST["payload"], "text": text}}
    post_webhook(messages=[build_incoming_message(sender_id=message.provider_recipient_id, **fields)])
    return redirect("dev-chat", phone=phone)
