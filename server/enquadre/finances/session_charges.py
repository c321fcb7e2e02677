"""A session's charge is one package use or one entry. The caller holds the session's row lock."""

from collections.abc import Collection, Iterable, Sequence
from datetime import date
from typing import Any, cast

from django.db.models import F

from enquadre.core.account_scope import get_active_account
from enquadre.core.errors import ConflictError
from enquadre.finances.choices import Category, EntryType
from enquadre.finances.entries import delete_pending_entries
from enquadre.finances.models import EntryTerms, FinanceEntry, Package, PackageUse, Payment, SuspendedCharge
from enquadre.finances.months import get_month_end
from enquadre.finances.payments import settle_entries
from enquadre.finances.queries import (
    find_covering_packages,
    get_open_packages,
    get_pending_entries,
    lock_entries,
)
from enquadre.scheduling.models import Session
from enquadre.scheduling.statuses import OPEN_STATUSES


def charge_closed_session(session: Session) -> None:
    """Use the patient's oldest open package, or else create an entry. `session` must have no package use."""
    if session.price is None:
        return
    package = get_open_packages().filter(patient=session.patient_id).select_for_update(no_key=True).first()
    if package is None:
        _create_missing_entries([session])
    elif not FinanceEntry.objects.filter(session=session).exists():
        PackageUse.objects.create(package=package, session=session)
        package.used_session_count += 1
        package.save(update_fields=["used_session_count"])


def charge_sessions(sessions: Sequence[Session]) -> None:
    """Charge each uncharged session. An open one is charged in advance, unless a package covers it."""
    covering_packages = find_covering_packages({session.patient_id for session in sessions})
    _create_missing_entries(
        session for session in sessions if session.is_open and session.id not in covering_packages
    )
    for session in sessions:
        if not session.is_open and not _has_package_use(session):
            charge_closed_session(session)


def settle_session(session: Session, payment_values: dict[str, Any]) -> Payment:
    """Receive the session's entry, creating it first if there is none."""
    if _has_package_use(session):
        raise ConflictError(code="session_in_package", message=f"session={session.id} used a package")
    _create_missing_entries([session])
    entry_ids = FinanceEntry.objects.filter(session=session).values_list("id", flat=True)
    return settle_entries(list(entry_ids), payment_values)


def waive_session_charge(session: Session) -> None:
    """Release the package use, or delete the pending entry. Received money stays."""
    _release_package_uses([session])
    delete_pending_session_entries([session])


def reverse_closing_charges(sessions: Sequence[Session]) -> None:
    """Restore the charges that `sessions` had before they were closed. Received money stays."""
    _release_package_uses(sessions)
    delete_pending_entries(FinanceEntry.objects.filter(session__in=sessions, is_advance_charge=False))
    _restore_suspended_charges(sessions)


def delete_pending_session_entries(sessions: Sequence[Session]) -> None:
    """Delete the pending entries, and keep a `SuspendedCharge` for each closed session's advance charge."""
    entries = get_pending_entries().filter(session__in=sessions)
    closed_session_ids = {session.id for session in sessions if not session.is_open}
    SuspendedCharge.objects.bulk_create(
        SuspendedCharge(session_id=entry.session_id, **entry.get_terms())
        for entry in lock_entries(entries)
        if entry.is_advance_charge and entry.session_id in closed_session_ids
    )
    delete_pending_entries(entries)


def update_advance_charges(sessions: Iterable[Session], *, changed_fields: Collection[str]) -> None:
    """Copy a changed price or start to each open session's pending entry, and to each suspended charge."""
    session_ids = [session.id for session in sessions]
    entries = get_pending_entries().filter(session__in=session_ids, session__status__in=OPEN_STATUSES)
    for entry in lock_entries(entries.select_related("session")):
        _copy_session_changes(cast(Session, entry.session), entry, changed_fields)
    for charge in SuspendedCharge.objects.filter(session__in=session_ids).select_related("session"):
        _copy_session_changes(charge.session, charge, changed_fields)


def find_session_package(session: Session) -> Package | None:
    """Return the package that a closed session used, or that an open one is going to use."""
    if session.is_open:
        return find_covering_packages([session.patient_id]).get(session.id)
    return Package.objects.filter(uses__session=session).first()


def get_session_due_date(session: Session) -> date:
    """Most patients pay monthly, so a session is not overdue before its month ends."""
    return get_month_end(get_active_account().convert_to_local_date(session.start))


def build_session_entries(sessions: Iterable[Session]) -> list[FinanceEntry]:
    return [
        _build_entry(
            session,
            amount=session.price,
            due_date=get_session_due_date(session),
            is_advance_charge=session.is_open,
        )
        for session in sessions
        if session.price is not None
    ]


def _build_entry(session: Session, **values: Any) -> FinanceEntry:
    return FinanceEntry(
        # The device knows this id, so it can settle a charge that is still queued.
        id=session.id,
        session=session,
        patient_id=session.patient_id,
        type=EntryType.INCOME,
        category=Category.SESSION,
        **values,
    )


def _create_missing_entries(sessions: Iterable[Session]) -> None:
    FinanceEntry.objects.bulk_create(build_session_entries(sessions), ignore_conflicts=True)


def _restore_suspended_charges(sessions: Sequence[Session]) -> None:
    charges = SuspendedCharge.objects.filter(session__in=sessions).select_related("session")
    entries = [
        _build_entry(charge.session, is_advance_charge=True, **charge.get_terms()) for charge in charges
    ]
    # A session that was paid while it was closed keeps that entry.
    FinanceEntry.objects.bulk_create(entries, ignore_conflicts=True)
    charges.delete()


def _copy_session_changes(session: Session, charge: EntryTerms, changed_fields: Collection[str]) -> None:
    if session.price is None:
        charge.delete()
        return
    if "price" in changed_fields:
        charge.amount = session.price
    if "start" in changed_fields:
        charge.due_date = get_session_due_date(session)
    charge.save(update_fields=["amount", "due_date"])


def _has_package_use(session: Session) -> bool:
    return PackageUse.objects.filter(session=session).exists()


def _release_package_uses(sessions: Sequence[Session]) -> None:
    for use in PackageUse.objects.filter(session__in=sessions).order_by("package__created_at"):
        Package.objects.filter(id=use.package_id).update(used_session_count=F("used_session_count") - 1)
        use.delete()
