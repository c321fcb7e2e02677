from dev.nfse.documents import build_event_xml, build_nfse_xml
from dev.nfse.models import SimulatedNfse
from enquadre.certificates.identity import SigningIdentity
from enquadre.invoices.gateway import RequestRejectedError
from enquadre.invoices.nfse.error_codes import DUPLICATE_DPS_CODE
from enquadre.invoices.nfse.xml import find_text, get_access_key, get_document_id, parse_xml

# A payer with this CPF behaves as one that is not in the federal register.
UNREGISTERED_CPF = "01234567890"
UNREGISTERED_CPF_ERRORS = {"E0207": "CPF do tomador não encontrado no cadastro CPF."}


class SimulatedGateway:
    """Issues to the /dev/nfse page."""

    def is_available(self) -> bool:
        return True

    def send_dps(self, dps_xml: str, identity: SigningIdentity) -> str:
        dps = parse_xml(dps_xml)
        dps_id = get_document_id(dps)
        if SimulatedNfse.objects.filter(dps_id=dps_id).exists():
            raise RequestRejectedError({DUPLICATE_DPS_CODE: "Esta DPS já gerou uma NFS-e."})
        if find_text(dps, "infDPS/toma/CPF") == UNREGISTERED_CPF:
            raise RequestRejectedError(UNREGISTERED_CPF_ERRORS)
        xml = build_nfse_xml(dps_xml, number=SimulatedNfse.objects.count() + 1)
        SimulatedNfse.objects.create(dps_id=dps_id, access_key=get_access_key(parse_xml(xml)), xml=xml)
        return xml

    def find_nfse(self, dps_id: str, identity: SigningIdentity) -> str | None:
        return SimulatedNfse.objects.filter(dps_id=dps_id).values_list("xml", flat=True).first()

    def send_cancellation(self, access_key: str, request_xml: str, identity: SigningIdentity) -> str:
        event_xml = build_event_xml(request_xml)
        SimulatedNfse.objects.filter(access_key=access_key).update(cancellation_xml=event_xml)
        return event_xml

    def find_cancellation(self, access_key: str, identity: SigningIdentity) -> str | None:
        return SimulatedNfse.objects.get(access_key=access_key).cancellation_xml or None
