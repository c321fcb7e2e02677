# The API resources that any change to an entry, a payment or a package can affect.
FINANCE_RESOURCES = ("finance-entries", "finance-summary", "payments", "packages", "session-charges")
