from config.settings.base import env

INVOICE_GATEWAY = "enquadre.invoices.nfse.sefin.SefinGateway"

# Without an address, NFS-e is reported as unavailable.
NFSE_API_URL = env.str("NFSE_API_URL", default="")
# Must agree with the address. Invoices of the restricted environment have no legal value.
NFSE_IS_PRODUCTION = env.bool("NFSE_IS_PRODUCTION", default=False)
# A PEM file that replaces the public certificate authorities.
NFSE_CA_BUNDLE = env.str("NFSE_CA_BUNDLE", default="")
NFSE_TIMEOUT_SECONDS = 30.0
