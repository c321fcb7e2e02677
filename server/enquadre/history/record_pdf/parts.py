"""The structure that record.typ lays out."""

from collections.abc import Sequence
from dataclasses import dataclass

from django.utils.translation import gettext as _

from enquadre.core.account_scope import get_active_account
from enquadre.core.formatting import format_instant
from enquadre.records.models import Formulation, ProgressNote


@dataclass(frozen=True)
class Entry:
    # Pairs of label and text.
    fields: Sequence[tuple[str, str]] = ()
    # Pairs of question and short answer, set as a table above `fields`.
    table_rows: Sequence[tuple[str, str]] = ()
    heading: str = ""
    detail: str = ""
    footnote: str = ""


@dataclass(frozen=True)
class Chapter:
    title: str
    entries: Sequence[Entry]
    subtitle: str = ""


def describe_authorship(text: ProgressNote | Formulation) -> str:
    account = get_active_account()
    author = f"{account.name} · CRP {account.reg_number}" if account.reg_number else account.name
    lines = [f"{author} · " + _("Written on %(instant)s") % {"instant": format_instant(text.created_at)}]
    if text.revision_number > 1:
        lines.append(_("Last edited on %(instant)s") % {"instant": format_instant(text.updated_at)})
    return "\n".join(lines)
