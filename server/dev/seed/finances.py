import uuid
from collections import defaultdict
from datetime import date, timedelta
from decimal import Decimal

from dateutil.relativedelta import relativedelta

from enquadre.core.account_scope import get_active_account
from enquadre.core.mail import DeliveryOutcome
from enquadre.finances.choices import Category, EntryType, PaymentMethod, PixKeyType
from enquadre.finances.entries import create_entry
from enquadre.finances.models import FinanceEntry, FinanceSettings, PackageUse, Payment, ReportDelivery
from enquadre.finances.packages import create_package
from enquadre.finances.payments import create_payment
from enquadre.finances.session_charges import build_session_entries
from enquadre.patients.models import Patient
from enquadre.scheduling.models import Session
from enquadre.scheduling.statuses import SessionStatus

HISTORY_MONTH_COUNT = 5
ACCOUNTANT_EMAIL = "contabilidade@example.com"

# Every other patient pays a month's sessions with one Pix, early in the next month.
SAME_DAY_METHODS = {
    "Rafael Nogueira": PaymentMethod.PIX,
    "João da Conceição": PaymentMethod.CASH,
    "Otávio Brandão": PaymentMethod.CARD,
    "Letícia Arruda": PaymentMethod.PIX,
}
LATE_PAYER_NAMES = {"Thiago Sampaio", "Júlia Fontes"}
# Session count, used session count, total and installment count.
PACKAGES = {"Marina Albuquerque": (10, 3, 2000, 3), "Gustavo Peixoto": (8, 6, 1600, 2)}
# Type, category, description, amount, day of the month and method.
MONTHLY_ENTRIES = [
    (EntryType.EXPENSE, Category.RENT, "Aluguel da sala", 1400, 5, PaymentMethod.TRANSFER),
    (EntryType.EXPENSE, Category.UTILITIES, "Internet e telefone", 189, 10, PaymentMethod.CARD),
    (EntryType.EXPENSE, Category.SUPERVISION, "Supervisão clínica", 600, 15, PaymentMethod.PIX),
    (EntryType.EXPENSE, Category.ACCOUNTING, "Honorários do contador", 320, 20, PaymentMethod.PIX),
    (EntryType.INCOME, Category.SUPERVISION, "Grupo de supervisão", 900, 7, PaymentMethod.PIX),
]

# An unsaved payment with its unsaved entries. A payment dated after today is dropped, leaving them pending.
Settlement = tuple[Payment, list[FinanceEntry]]


def seed_finances() -> None:
    """Create the active account's sample finances."""
    account = get_active_account()
    current_month = account.get_current_date().replace(day=1)
    FinanceSettings.objects.create(
        pix_key_type=PixKeyType.EMAIL,
        pix_key=account.owner_email,
        pix_city="São Paulo",
        accountant_email=ACCOUNTANT_EMAIL,
    )
    ReportDelivery.objects.create(
        month=current_month - relativedelta(months=1),
        recipient=ACCOUNTANT_EMAIL,
        outcome=DeliveryOutcome.SENT,
        created_at=account.get_day_start(current_month) + timedelta(hours=8),
    )
    for patient in Patient.objects.filter(name__in=PACKAGES):
        seed_package(patient)
    save_settlements(build_session_settlements() + build_monthly_settlements(current_month))
    seed_current_day_entries(account.get_current_date())


def seed_current_day_entries(current_date: date) -> None:
    create_entry(
        type=EntryType.INCOME,
        category=Category.TEACHING,
        description="Palestra na escola",
        amount=650,
        due_date=current_date,
        payment=None,
    )
    create_entry(
        type=EntryType.EXPENSE,
        category=Category.SUPPLIES,
        description="Material lúdico",
        amount=Decimal("134.90"),
        due_date=current_date,
        payment={"id": uuid.uuid4(), "date": current_date, "method": PaymentMethod.CARD},
    )


def get_local_date(session: Session) -> date:
    return get_active_account().convert_to_local_date(session.start)


def seed_package(patient: Patient) -> None:
    session_count, used_session_count, total_amount, installment_count = PACKAGES[patient.name]
    done_sessions = Session.objects.filter(patient=patient, status=SessionStatus.DONE)
    sessions = list(done_sessions.order_by("-start")[:used_session_count])
    package = create_package(
        {
            "patient": patient,
            "session_count": session_count,
            "used_session_count": used_session_count,
            "total_amount": Decimal(total_amount),
            "installment_count": installment_count,
            "first_due_date": get_local_date(sessions[-1]),
            "created_at": sessions[-1].start,
        }
    )
    PackageUse.objects.bulk_create(PackageUse(package=package, session=session) for session in sessions)
    for entry in package.entries.filter(due_date__lt=get_active_account().get_current_date()):
        create_payment([entry], {"id": uuid.uuid4(), "date": entry.due_date, "method": entry.method})


def build_session_settlements() -> list[Settlement]:
    sessions = Session.objects.filter(status=SessionStatus.DONE, package_use=None, finance_entry=None)
    sessions_by_payment = defaultdict(list)
    for session in sessions.prefetch_related("patient"):
        sessions_by_payment[session.patient, get_payment_date(session)].append(session)
    return [
        (
            Payment(
                type=EntryType.INCOME,
                patient=patient,
                date=day,
                method=SAME_DAY_METHODS.get(patient.name, PaymentMethod.PIX),
            ),
            build_session_entries(paid_sessions),
        )
        for (patient, day), paid_sessions in sessions_by_payment.items()
    ]


def get_payment_date(session: Session) -> date:
    name = session.patient.name
    if name in SAME_DAY_METHODS:
        return get_local_date(session)
    month_offset = 2 if name in LATE_PAYER_NAMES else 1
    return get_local_date(session) + relativedelta(months=month_offset, day=1 + len(name) % 6)


def build_monthly_settlements(current_month: date) -> list[Settlement]:
    settlements = []
    for month_offset in range(HISTORY_MONTH_COUNT):
        for entry_type, category, description, amount, day, method in MONTHLY_ENTRIES:
            due_date = current_month + relativedelta(months=-month_offset, day=day)
            entry = FinanceEntry(
                type=entry_type,
                category=category,
                description=description,
                amount=amount,
                due_date=due_date,
                method=method,
            )
            settlements.append((Payment(type=entry_type, date=due_date, method=method), [entry]))
    return settlements


def save_settlements(settlements: list[Settlement]) -> None:
    account = get_active_account()
    payments = []
    for payment, entries in settlements:
        if payment.date <= account.get_current_date():
            payment.created_at = account.get_day_start(payment.date) + timedelta(hours=9)
            payments.append(payment)
            for entry in entries:
                entry.payment = payment
    Payment.objects.bulk_create(payments)
    FinanceEntry.objects.bulk_create(entry for _, entries in settlements for entry in entries)
