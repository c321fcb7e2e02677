from io import BytesIO

from django.http import FileResponse, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, render

from dev.mail.models import InboxAttachment, InboxMessage

MAX_MESSAGE_COUNT = 50


def show_inbox(request: HttpRequest) -> HttpResponse:
    messages = InboxMessage.objects.filter(recipients__contains=request.GET.get("to", ""))
    newest_messages = messages.prefetch_related("attachments").order_by("-id")[:MAX_MESSAGE_COUNT]
    return render(request, "mail/inbox.html", {"emails": newest_messages})


def download_attachment(request: HttpRequest, attachment_id: int) -> FileResponse:
    attachment = get_object_or_404(InboxAttachment, id=attachment_id)
    return FileResponse(BytesIO(attachment.content), as_attachment=True, filename=attachment.filename)
