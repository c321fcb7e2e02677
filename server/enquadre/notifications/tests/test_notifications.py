import uuid
from datetime import timedelta

from django.utils import timezone

from enquadre.notifications.models import SubjectKind
from enquadre.notifications.notifier import Subject, get_notifier
from test.factories.notifications import NotificationFactory


def test_sent_notification_is_listed_with_its_subject(account, api_client):
    session_id = uuid.uuid4()

    get_notifier().send(account.id, "Title", "Body", subject=Subject(SubjectKind.SESSION, session_id))

    [notification] = api_client.get("/notifications").json()["results"]
    assert (notification["subject_kind"], notification["subject_id"]) == ("session", str(session_id))


def test_urgent_email_omits_notification_text(account, run_on_commit, mailoutbox):
    with run_on_commit():
        get_notifier().send(account.id, "Marina", "Marina", is_urgent=True)

    [email] = mailoutbox
    assert "Marina" not in email.message().as_string()


def test_ordinary_notification_sends_no_email(account, run_on_commit, mailoutbox):
    with run_on_commit():
        get_notifier().send(account.id, "Title", "Body")

    assert mailoutbox == []


def test_failure_is_only_logged(db, caplog):
    get_notifier().send(uuid.uuid4(), "Title", "Body")

    assert "was not stored" in caplog.text


def test_mark_read_leaves_newer_notifications_unread(api_client):
    seen_notification = NotificationFactory(created_at=timezone.now() - timedelta(minutes=1))
    NotificationFactory()

    api_client.post("/notifications/mark-read", {"created_until": seen_notification.created_at.isoformat()})

    assert api_client.get("/notifications/unread-count").json() == {"unread_count": 1}


def test_next_cursor_returns_remaining_notifications(api_client):
    NotificationFactory.create_batch(32)
    cursor = api_client.get("/notifications").json()["next_cursor"]

    assert len(api_client.get("/notifications", {"cursor": cursor}).json()["results"]) == 2
