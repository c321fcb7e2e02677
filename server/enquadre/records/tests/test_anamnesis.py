import uuid
from datetime import date, timedelta

import pytest
from django.test import Client

from enquadre.notifications.models import Notification
from enquadre.patient_links.models import PatientLink
from enquadre.records.anamnesis.fields import MAX_LONG_ANSWER_LENGTH
from enquadre.records.anamnesis.forms import FORM_CLASSES
from enquadre.records.anamnesis.services import select_anamnesis_kind
from test.concurrency import run_concurrently
from test.factories.patients import PatientFactory

ANSWERS = {"reason": "Não durmo bem"}


def send_link(api_client, patient, **fields):
    body = {"id": uuid.uuid4(), "patient": patient.id, "sends_on_whatsapp": False, **fields}
    return api_client.post("/anamneses", body).json()


def list_anamneses(api_client, patient):
    return api_client.get("/anamneses", {"patient": patient.id}).json()


def list_link_states(api_client, patient):
    return [anamnesis["link"]["state"] for anamnesis in list_anamneses(api_client, patient)]


def get_stored_answer(api_client, patient, name):
    sections = list_anamneses(api_client, patient)[0]["sections"]
    return next(answer for section in sections for answer in section["answers"] if answer["name"] == name)


@pytest.fixture
def link_url(api_client, patient):
    return send_link(api_client, patient)["url"]


@pytest.fixture
def child(account):
    return PatientFactory(birth_date=date(2020, 5, 1), guardian_name="Carla", guardian_phone="+5511912345678")


def test_answer_is_stored_with_its_question(api_client, client, patient, link_url):
    client.post(link_url, {"reason": " Não durmo\r\nbem "})

    assert get_stored_answer(api_client, patient, "reason") == {
        "name": "reason",
        "question": "O que traz você à terapia?",
        "answer": "Não durmo\nbem",
        "indicates_risk": False,
    }


def test_second_visit_says_link_was_used(client, link_url):
    client.post(link_url, ANSWERS)

    assert "já foi usado" in client.get(link_url).text


@pytest.mark.parametrize(
    ("invalid_answers", "expected_message"),
    [
        ({"reason": " "}, "Poucas palavras bastam"),
        ({"contact_phone": "1234"}, "Informe o DDD"),
        ({"health": "a" * (MAX_LONG_ANSWER_LENGTH + 1)}, "Use no máximo 5000 caracteres"),
    ],
)
def test_validation_error_keeps_answers(client, link_url, invalid_answers, expected_message):
    page = client.post(link_url, {**ANSWERS, "goals": "Dormir <melhor>", **invalid_answers}).text

    assert expected_message in page
    assert "Dormir &lt;melhor&gt;</textarea>" in page


@pytest.mark.parametrize("phone", ["(11) 98765-4321", "11987654321", "+351 912 345 678"])
def test_emergency_phone_is_accepted_as_typed(api_client, client, patient, link_url, phone):
    client.post(link_url, {**ANSWERS, "contact_phone": phone})

    assert get_stored_answer(api_client, patient, "contact_phone")["answer"] == phone


@pytest.mark.parametrize("number", ["CVV 188", "SAMU 192"])
def test_form_shows_crisis_number(client, link_url, number):
    assert number in client.get(link_url).text


@pytest.mark.parametrize("form_class", FORM_CLASSES.values())
def test_every_question_is_in_one_section(form_class):
    assert sorted(name for _, names in form_class.sections for name in names) == sorted(
        form_class.base_fields
    )


@pytest.mark.parametrize(
    ("birth_date", "guardian_name", "expected_kind"),
    [
        (date(2009, 1, 12), "", "child"),
        (date(2009, 1, 11), "Carla", "adult"),
        (None, "Carla", "child"),
        (None, "", "adult"),
    ],
)
def test_kind_follows_age(account, current_time, birth_date, guardian_name, expected_kind):
    patient = PatientFactory.build(birth_date=birth_date, guardian_name=guardian_name)

    assert select_anamnesis_kind(patient) == expected_kind


def test_child_link_opens_form_for_guardian(api_client, client, child):
    assert "Seu nome e seu vínculo com a criança" in client.get(send_link(api_client, child)["url"]).text


def test_repeated_request_sends_one_message_to_guardian(api_client, child, run_on_commit, message_channel):
    anamnesis_id = uuid.uuid4()

    with run_on_commit():
        send_link(api_client, child, id=anamnesis_id, sends_on_whatsapp=True)
        send_link(api_client, child, id=anamnesis_id, sends_on_whatsapp=True)

    assert [message.phone for message in message_channel.sent_messages] == [child.guardian_phone]


def test_new_link_invalidates_old_link(api_client, client, patient, link_url):
    send_link(api_client, patient)

    assert "não vale mais" in client.post(link_url, ANSWERS).text


def test_archiving_invalidates_link(api_client, client, patient, link_url):
    api_client.post(f"/patients/{patient.id}/archive", {"cancels_future_sessions": False})

    assert "não vale mais" in client.get(link_url).text


def test_list_has_latest_link_before_earlier_answers(api_client, client, patient, link_url):
    client.post(link_url, ANSWERS)
    send_link(api_client, patient)
    send_link(api_client, patient)

    assert list_link_states(api_client, patient) == ["open", "used"]


def test_link_is_listed_as_expired_after_seven_days(api_client, patient, link_url, time_machine):
    time_machine.move_to(PatientLink.objects.get().created_at + timedelta(days=7, seconds=1))

    assert list_link_states(api_client, patient) == ["expired"]


@pytest.mark.parametrize(
    ("risk", "is_flagged"),
    [("", False), ("never", False), ("deferred", False), ("past", True), ("recent", True)],
)
def test_risk_answer_is_flagged_with_urgent_notification(
    api_client, client, patient, link_url, risk, is_flagged
):
    client.post(link_url, {**ANSWERS, "risk": risk})

    assert get_stored_answer(api_client, patient, "risk")["indicates_risk"] == is_flagged
    assert Notification.objects.get().is_urgent == is_flagged


@pytest.mark.django_db(transaction=True)
def test_concurrent_submissions_store_accepted_one(api_client, patient, link_url):
    def submit_answers():
        reason = str(uuid.uuid4())
        return Client().post(link_url, {"reason": reason}).status_code, reason

    reasons_by_status = dict(run_concurrently(submit_answers))

    assert sorted(reasons_by_status) == [200, 410]
    assert get_stored_answer(api_client, patient, "reason")["answer"] == reasons_by_status[200]


@pytest.mark.django_db(transaction=True)
def test_concurrent_sends_leave_one_link_open(api_client, patient):
    run_concurrently(lambda: send_link(api_client, patient))

    assert sorted(link.state for link in PatientLink.objects.all()) == ["open", "revoked"]
