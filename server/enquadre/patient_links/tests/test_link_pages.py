from datetime import timedelta

import pytest
from django import forms
from django.test import Client
from django.urls import path
from django.utils import timezone

from enquadre.patient_links.models import LinkPurpose, PatientLink
from enquadre.patient_links.services import get_link_route, issue_link, revoke_links
from enquadre.patient_links.views import PatientLinkView
from test.concurrency import run_concurrently
from test.database import read_raw_row
from test.factories.patients import PatientFactory

pytestmark = pytest.mark.urls(__name__)

saved_answers = []


class AnswerForm(forms.Form):
    answer = forms.CharField()


class AnswerView(PatientLinkView):
    purpose = LinkPurpose.ANAMNESIS
    form_template_name = submitted_template_name = "core/page.html"

    def build_form(self, link, data):
        return AnswerForm(data)

    def save_submission(self, link, form):
        saved_answers.append(form.cleaned_data["answer"])


urlpatterns = [path(get_link_route(LinkPurpose.ANAMNESIS), AnswerView.as_view())]


@pytest.fixture
def link_url(account):
    saved_answers.clear()
    return issue_link(patient=PatientFactory(), purpose=LinkPurpose.ANAMNESIS, sends_on_whatsapp=False).url


def test_opening_link_does_not_consume_it(client, link_url):
    client.get(link_url)

    assert client.get(link_url).status_code == 200


def test_invalid_submission_does_not_consume_link(client, link_url):
    client.post(link_url, {"answer": ""})

    assert client.get(link_url).status_code == 200


def test_submitted_link_says_it_was_used(client, link_url):
    client.post(link_url, {"answer": "yes"})

    assert "já foi usado" in client.get(link_url).text


@pytest.mark.django_db(transaction=True)
def test_concurrent_submissions_save_one_answer(link_url):
    run_concurrently(lambda: Client().post(link_url, {"answer": "yes"}))

    assert saved_answers == ["yes"]


def test_link_expires_after_seven_days(client, link_url, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=7))

    assert "expirou" in client.post(link_url, {"answer": "yes"}).text


def test_revoked_link_says_it_is_no_longer_valid(client, link_url):
    revoke_links(PatientLink.objects.all())

    assert "não vale mais" in client.get(link_url).text


def test_link_stops_when_account_deletion_is_requested(client, account, link_url):
    account.deletion_requested_at = timezone.now()
    account.save()

    assert client.get(link_url).status_code == 410


def test_unknown_token_returns_not_found(client, link_url):
    assert client.get(f"{link_url}0").status_code == 404


def test_unknown_token_is_explained_in_browser_language(client, link_url):
    assert "não encontrado" in client.get(f"{link_url}0", headers={"Accept-Language": "pt-BR"}).text


def test_token_is_not_stored(link_url):
    assert link_url.rpartition("-")[2] not in read_raw_row(PatientLink.objects.get())


@pytest.mark.parametrize(
    ("header", "expected_value"),
    [
        ("Cache-Control", "no-store"),
        ("Referrer-Policy", "no-referrer"),
        ("Content-Security-Policy", "default-src 'none'"),
    ],
)
def test_page_has_privacy_header(client, link_url, header, expected_value):
    assert expected_value in client.get(link_url).headers[header]


def test_whatsapp_button_carries_link_suffix(account, run_on_commit, message_channel):
    with run_on_commit():
        issued_link = issue_link(
            patient=PatientFactory(), purpose=LinkPurpose.ANAMNESIS, sends_on_whatsapp=True
        )

    [button] = message_channel.sent_messages[0].content["template"]["buttons"]
    assert issued_link.url.endswith(f"/p/{button['value']}")
