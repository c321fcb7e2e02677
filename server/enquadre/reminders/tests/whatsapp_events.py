from dev.whatsapp.webhook_client import build_incoming_message, build_status, post_webhook


def build_tap(message, label, **fields):
    [payload] = [
        button["value"] for button in message.content["template"]["buttons"] if button["label"] == label
    ]
    button = {"payload": payload, "text": label}
    return build_incoming_message(sender_id=message.recipient_id, type="button", button=button, **fields)


def post_tap(message, label, **fields):
    post_webhook(messages=[build_tap(message, label, **fields)])


def post_text(message, text, **fields):
    post_webhook(
        messages=[
            build_incoming_message(sender_id=message.recipient_id, type="text", text={"body": text}, **fields)
        ]
    )


def post_status(message_id, status, **fields):
    post_webhook(
        statuses=[build_status(message_id=message_id, recipient_id="551187654321", status=status, **fields)]
    )
