import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from enquadre.assessments.models import AssessmentResult, RiskFlag
from test.concurrency import run_concurrently
from test.factories.assessments import (
    MILD_PHQ9_ANSWERS,
    RISK_PHQ9_ANSWERS,
    AssessmentInvitationFactory,
    build_answers,
)


@pytest.fixture
def link_url(post_invitation):
    return post_invitation().json()["url"]


def submit_answers(client, url, answers):
    return client.post(url, {f"item-{item_id}": value for item_id, value in answers.items()})


def list_invitations(api_client, patient):
    return api_client.get(f"/assessments/invitations?patient={patient.id}").json()


@pytest.mark.parametrize("expected_text", ["Pouco interesse ou pouco prazer", "Robert L. Spitzer"])
def test_page_shows_published_text(client, link_url, expected_text):
    assert expected_text in client.get(link_url).text


def test_submission_stores_scored_result(client, link_url, patient):
    submit_answers(client, link_url, MILD_PHQ9_ANSWERS)

    result = AssessmentResult.objects.get(patient=patient, source="link")
    assert (result.answers, result.score) == (MILD_PHQ9_ANSWERS, 8)


def test_submission_sends_ordinary_notification(client, link_url, notifier_calls):
    submit_answers(client, link_url, MILD_PHQ9_ANSWERS)

    assert [call.is_urgent for call in notifier_calls] == [False]


@pytest.mark.parametrize("answers", [build_answers(*[1] * 8), build_answers(*[1] * 8, 4)])
def test_invalid_submission_marks_its_question(client, link_url, answers):
    response = submit_answers(client, link_url, answers)

    assert (response.status_code, response.text.count("Escolha uma das respostas.")) == (400, 1)


def test_incomplete_submission_keeps_given_answers(client, link_url):
    assert submit_answers(client, link_url, build_answers(0, 1, 2)).text.count(" checked") == 3


def test_confirmation_page_does_not_depend_on_score(client, post_invitation):
    low_score_page = submit_answers(client, post_invitation().json()["url"], build_answers(*[0] * 9))
    high_score_page = submit_answers(client, post_invitation().json()["url"], build_answers(*[3] * 8, 0))

    assert low_score_page.text == high_score_page.text


@pytest.mark.parametrize(
    "expected_text", ["Ligar para o CVV 188", "Ligar para o SAMU 192", "não são acompanhadas em tempo real"]
)
def test_confirmation_of_risk_answer_offers_help(client, link_url, expected_text):
    assert expected_text in submit_answers(client, link_url, RISK_PHQ9_ANSWERS).text


def test_link_answered_after_downgrade_still_raises_flag(client, link_url, set_plan):
    set_plan("basic")

    submit_answers(client, link_url, RISK_PHQ9_ANSWERS)

    assert RiskFlag.objects.exists()


def test_replayed_invitation_sends_one_message(post_invitation, run_on_commit, message_channel):
    invitation_id = uuid.uuid4()

    with run_on_commit():
        post_invitation(id=invitation_id, sends_on_whatsapp=True)
        post_invitation(id=invitation_id, sends_on_whatsapp=True)

    assert len(message_channel.sent_messages) == 1


@pytest.mark.parametrize(("new_scale_id", "expected_status"), [("phq9", 410), ("gad7", 200)])
def test_new_link_replaces_only_that_of_same_scale(
    client, link_url, post_invitation, new_scale_id, expected_status
):
    post_invitation(scale_id=new_scale_id)

    assert client.get(link_url).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_concurrent_sends_leave_one_invitation(api_client, patient, post_invitation):
    run_concurrently(post_invitation)

    assert len(list_invitations(api_client, patient)) == 1


def test_deleting_invitation_revokes_its_link(client, api_client, post_invitation):
    invitation = post_invitation().json()

    api_client.delete(f"/assessments/invitations/{invitation['id']}")

    assert client.get(invitation["url"]).status_code == 410


def test_answered_invitation_leaves_list(client, api_client, patient, link_url):
    submit_answers(client, link_url, MILD_PHQ9_ANSWERS)

    assert list_invitations(api_client, patient) == []


def test_expired_invitation_stays_in_list(api_client, patient):
    AssessmentInvitationFactory(link__patient=patient, link__expires_at=timezone.now() - timedelta(days=1))

    assert [row["link"]["state"] for row in list_invitations(api_client, patient)] == ["expired"]


def test_new_link_replaces_expired_one(api_client, patient, post_invitation):
    AssessmentInvitationFactory(link__patient=patient, link__expires_at=timezone.now() - timedelta(days=1))

    post_invitation()

    assert [row["link"]["state"] for row in list_invitations(api_client, patient)] == ["open"]


@pytest.mark.parametrize("invitation_count", [1, 4])
def test_list_query_count_is_constant(api_client, patient, django_assert_num_queries, invitation_count):
    AssessmentInvitationFactory.create_batch(invitation_count, link__patient=patient)

    with django_assert_num_queries(3):
        list_invitations(api_client, patient)
