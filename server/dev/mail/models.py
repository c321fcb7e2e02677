from django.db import models


class InboxMessage(models.Model):
    recipients = models.TextField()
    subject = models.TextField()
    body = models.TextField()
    created_at = models.DateTimeField(auto_now_add=True)


class InboxAttachment(models.Model):
    message = models.ForeignKey(InboxMessage, on_delete=models.CASCADE, related_name="attachments")
    filename = models.TextField()
    content = models.BinaryField()
