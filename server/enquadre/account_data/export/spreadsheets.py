"""The lists that a psychologist opens in Excel, or imports into another app."""

from codecs import BOM_UTF8
from collections.abc import Iterator

import phonenumbers
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from enquadre.account_data.export.tables import QUERY_CHUNK_SIZE
from enquadre.account_data.export.zip_stream import ArchiveEntry
from enquadre.core.formatting import format_cpf
from enquadre.core.spreadsheets import Cell, build_csv
from enquadre.finances.labels import get_label
from enquadre.finances.models import FinanceEntry
from enquadre.patients.models import Patient
from enquadre.scheduling.models import Session
from enquadre.scheduling.statuses import SessionStatus

SESSION_STATUS_LABELS = {
    SessionStatus.SCHEDULED: gettext_lazy("Scheduled"),
    SessionStatus.CONFIRMED: gettext_lazy("Confirmed"),
    SessionStatus.RESCHEDULE_REQUESTED: gettext_lazy("Reschedule requested"),
    SessionStatus.NO_ANSWER: gettext_lazy("No answer"),
    SessionStatus.DONE: gettext_lazy("Done"),
    SessionStatus.MISSED: gettext_lazy("Missed"),
    SessionStatus.CANCELLED: gettext_lazy("Cancelled"),
}


def build_spreadsheet_entries() -> list[ArchiveEntry]:
    return [
        ArchiveEntry(_("patients.csv"), _encode_csv(_build_patient_rows())),
        ArchiveEntry(_("sessions.csv"), _encode_csv(_build_session_rows())),
        ArchiveEntry(_("finances.csv"), _encode_csv(_build_finance_rows())),
    ]


def _encode_csv(rows: Iterator[list[Cell]]) -> Iterator[bytes]:
    yield BOM_UTF8
    for row in rows:
        yield build_csv([row]).removeprefix(BOM_UTF8)


def _build_patient_rows() -> Iterator[list[Cell]]:
    yield [
        _("Name"),
        _("Date of birth"),
        _("Phone"),
        "E-mail",
        "CPF",
        _("Session price"),
        _("Guardian"),
        _("Guardian's phone"),
        _("Remarks"),
        _("Archived"),
    ]
    for patient in Patient.objects.order_by("name").iterator(QUERY_CHUNK_SIZE):
        yield [
            patient.name,
            patient.birth_date,
            _format_phone(patient.phone),
            patient.email,
            format_cpf(patient.cpf),
            patient.default_price,
            patient.guardian_name,
            _format_phone(patient.guardian_phone),
            patient.notes,
            _("Yes") if patient.archived else "",
        ]


def _build_session_rows() -> Iterator[list[Cell]]:
    yield [_("Date and time"), _("Patient"), _("Minutes"), _("Session price"), _("Session status")]
    sessions = Session.objects.order_by("start").values_list(
        "start", "patient__name", "duration_minutes", "price", "status"
    )
    for start, name, duration_minutes, price, status in sessions.iterator(QUERY_CHUNK_SIZE):
        yield [start, name, duration_minutes, price, str(SESSION_STATUS_LABELS[SessionStatus(status)])]


def _build_finance_rows() -> Iterator[list[Cell]]:
    yield [
        _("Due date"),
        _("Type"),
        _("Category"),
        _("Patient"),
        _("Description"),
        _("Amount"),
        _("Payment date"),
        _("Payment method"),
    ]
    entries = FinanceEntry.objects.select_related("patient", "payment").order_by("due_date")
    for entry in entries.iterator(QUERY_CHUNK_SIZE):
        yield [
            entry.due_date,
            get_label(entry.type),
            get_label(entry.category),
            entry.patient.name if entry.patient else "",
            entry.description,
            entry.amount,
            entry.payment.date if entry.payment else "",
            get_label(entry.payment.method) if entry.payment else "",
        ]


def _format_phone(phone: str) -> str:
    return phone and phonenumbers.format_out_of_country_calling_number(phonenumbers.parse(phone), "BR")
