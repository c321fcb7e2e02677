INVOICE_GATEWAY = "dev.nfse.gateway.SimulatedGateway"
NFSE_IS_PRODUCTION = False
