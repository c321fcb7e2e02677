from django.urls import path

from dev.mail.views import download_attachment, show_inbox

urlpatterns = [
    path("dev/mail", show_inbox),
    path("dev/mail/attachments/<int:attachment_id>", download_attachment, name="dev-mail-attachment"),
]
