import uuid

import pytest
from django.utils import timezone

from enquadre.accounts.models import Account
from test.factories.assessments import MILD_PHQ9_ANSWERS


@pytest.fixture
def post_result(api_client, patient):
    def post(**overrides):
        body = {
            "id": uuid.uuid4(),
            "patient": patient.id,
            "scale_id": "phq9",
            "answers": MILD_PHQ9_ANSWERS,
            "taken_at": timezone.now(),
        }
        return api_client.post("/assessment-results", body | overrides)

    return post


@pytest.fixture
def post_invitation(api_client, patient):
    def post(**overrides):
        body = {"id": uuid.uuid4(), "patient": patient.id, "scale_id": "phq9", "sends_on_whatsapp": False}
        return api_client.post("/assessments/invitations", body | overrides)

    return post


@pytest.fixture
def set_plan(account):
    return lambda plan: Account.objects.filter(id=account.id).update(plan=plan)
