from enquadre.core.invalidation import broadcast_invalidation

# The API resources that a change to an entry, a payment, a package or a session can affect.
FINANCE_RESOURCES = (
    "finance-entries",
    "finance-reports",
    "finance-summary",
    "packages",
    "payments",
    "session-charges",
)


def publish_finance_changes() -> None:
    broadcast_invalidation(*FINANCE_RESOURCES)
