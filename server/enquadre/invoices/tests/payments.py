from datetime import date
from decimal import Decimal

from test.clock import parse_local_time
from test.factories.finances import FinanceEntryFactory, PaymentFactory
from test.factories.invoices import PATIENT_CPF
from test.factories.patients import PatientFactory
from test.factories.scheduling import SessionFactory

GUARDIAN_CPF = "12345678909"
PAYER_CPF = "98765432100"
GUARDIAN_FIELDS = {"guardian_name": "Carla Figueiredo", "guardian_cpf": GUARDIAN_CPF}
PAYER_FIELDS = {"payer_name": "Roberto Menezes", "payer_cpf": PAYER_CPF}


def create_payment(*, day="2027-01-07", session_starts=("2027-01-05 10:00",), patient=None, **patient_fields):
    """Create received income of 200.00 for each session."""
    patient = patient or PatientFactory(**{"cpf": PATIENT_CPF, **patient_fields})
    payment = PaymentFactory(patient=patient, date=date.fromisoformat(day))
    for start in session_starts:
        session = SessionFactory(patient=patient, start=parse_local_time(start), status="done")
        FinanceEntryFactory(patient=patient, payment=payment, session=session, amount=Decimal("200.00"))
    return payment
