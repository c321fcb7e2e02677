"""A shared phone is no sign of a duplicate: couples and siblings often have one number."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from functools import cached_property

from enquadre.patient_import.text import split_plain_words
from enquadre.patients.models import Patient


@dataclass(frozen=True)
class Identity:
    name: str
    cpf: str
    birth_date: date | None
    # None for a patient who is already in the account.
    row_number: int | None = None

    @cached_property
    def keys(self) -> list[str]:
        plain_name = " ".join(split_plain_words(self.name))
        return [self.cpf, plain_name] if self.cpf else [plain_name]


class IdentityIndex:
    """The active account's patients, archived ones included, and the rows that were added."""

    def __init__(self) -> None:
        self._identities_by_key: dict[str, list[Identity]] = defaultdict(list)
        for name, cpf, birth_date in Patient.objects.values_list("name", "cpf", "birth_date"):
            self.add_identity(Identity(name, cpf, birth_date))

    def add_identity(self, identity: Identity) -> None:
        for key in identity.keys:
            self._identities_by_key[key].append(identity)

    def find_match(self, identity: Identity) -> Identity | None:
        candidates = (candidate for key in identity.keys for candidate in self._identities_by_key[key])
        return next((candidate for candidate in candidates if _is_same_person(identity, candidate)), None)


def _is_same_person(first: Identity, second: Identity) -> bool:
    """Compare two identities that share a name or a CPF. Siblings can be listed under a parent's CPF."""
    if first.cpf and first.keys == second.keys:
        return True
    has_other_cpf = first.cpf and second.cpf and first.cpf != second.cpf
    has_other_birth_date = first.birth_date and second.birth_date and first.birth_date != second.birth_date
    return not (has_other_cpf or has_other_birth_date)
