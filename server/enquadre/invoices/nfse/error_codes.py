"""Sefin's rejection codes, grouped by what the owner has to fix."""

from collections.abc import Iterable

from enquadre.invoices.choices import ErrorReason

DUPLICATE_DPS_CODE = "E0014"
# Some event is already attached to the NFS-e; it need not be a cancellation.
EVENT_CONFLICT_CODE = "E0840"

CODES_BY_REASON = {
    ErrorReason.CERTIFICATE: "E0715 E0716 E0718 E0812 E0815",
    ErrorReason.CITY_NOT_SUPPORTED: "E0016 E0037 E0038 E0039",
    ErrorReason.ISSUER_NOT_REGISTERED: "E0018 E0020 E0023 E0025 E0080 E0082 E0084 E0096 E0098 E0099",
    ErrorReason.MUNICIPAL_REGISTRATION: "E0116 E0119 E0120 E0125",
    ErrorReason.TAX_REGIME: "E0160 E0175 E0176 E0177 E0178",
    ErrorReason.TAX_CODES: "E0310 E0312 E0314 E0315 E0316 E0855 E0958 E0959",
    ErrorReason.CUSTOMER_CPF: "E0202 E0206 E0207 E0913 E0914",
    ErrorReason.CANCELLATION_NOT_ALLOWED: "E0820 E0822 E0823 E0824 E0827 E0840 E0844",
}


def get_error_reason(codes: Iterable[str]) -> ErrorReason:
    """Return the first reason, in the order above, that explains one of `codes`."""
    code_set = set(codes)
    reasons = (
        reason for reason, known_codes in CODES_BY_REASON.items() if code_set & set(known_codes.split())
    )
    return next(reasons, ErrorReason.OTHER)
