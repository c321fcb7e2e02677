"""Sample data, relative to today. Each seed function fills the active account."""

from datetime import timedelta

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from dev.seed import accounts
from dev.seed.assessments import seed_assessments
from dev.seed.documents import seed_documents
from dev.seed.finances import seed_finances
from dev.seed.invoices import seed_invoices
from dev.seed.patients import PATIENTS, seed_patients
from dev.seed.recordings import seed_recordings
from dev.seed.records import seed_records
from dev.seed.reminders import seed_reminders
from dev.seed.sessions import seed_sessions
from dev.seed.supervision import seed_supervision
from enquadre.accounts.models import Account
from enquadre.core.account_scope import activate_account_scope
from enquadre.notifications.models import Notification

BASIC_PATIENT_COUNT = 5
MAX_UNREAD_AGE = timedelta(days=4)


@transaction.atomic
def seed_database() -> None:
    with activate_account_scope(accounts.create_test_account(owner_email=accounts.PERFORMANCE_EMAIL)):
        seed_practice(patient_count=len(PATIENTS), area_code=11)
        seed_assessments()
        seed_invoices()
        seed_supervision()

    basic_account = accounts.create_test_account(
        owner_email=accounts.BASIC_EMAIL, name="Bruno Lacerda", plan=Account.Plan.BASIC
    )
    with activate_account_scope(basic_account):
        seed_practice(patient_count=BASIC_PATIENT_COUNT, area_code=21)

    accounts.create_test_account(owner_email=accounts.EMPTY_EMAIL, name="Clara Viana", reg_number="", cpf="")
    accounts.create_test_account(owner_email=accounts.INACTIVE_EMAIL, subscription_active=False)


def seed_practice(*, patient_count: int, area_code: int) -> None:
    seed_patients(patient_count=patient_count, area_code=area_code)
    seed_sessions()
    seed_reminders()
    seed_records()
    seed_recordings()
    seed_finances()
    seed_documents()
    Notification.objects.filter(created_at__lt=timezone.now() - MAX_UNREAD_AGE).update(
        read_at=F("created_at")
    )
