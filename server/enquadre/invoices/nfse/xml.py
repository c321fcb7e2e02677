"""Reading and writing XML in the namespace of NFS-e Nacional."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from django.conf import settings
from django.utils import timezone
from lxml import etree

from enquadre.invoices.text import reduce_to_one_line

NAMESPACE = "http://www.sped.fazenda.gov.br/nfse"
LAYOUT_VERSION = "1.02"
APPLICATION_VERSION = "Enquadre-1.0"
PRODUCTION_ENVIRONMENT_CODE = "1"
RESTRICTED_ENVIRONMENT_CODE = "2"
# Sefin rejects a timestamp that is ahead of its own clock.
CLOCK_SKEW_MARGIN = timedelta(seconds=5)

Element = etree._Element


def build_group(tag: str, *children: Element | None, **attributes: str) -> Element:
    """Build an element of the `children` that are not None."""
    group = etree.Element(f"{{{NAMESPACE}}}{tag}", attributes, nsmap={None: NAMESPACE})  # type: ignore[dict-item]
    group.extend(child for child in children if child is not None)
    return group


def build_field(tag: str, value: object) -> Element | None:
    """Build a text element, or None for an empty `value`."""
    field = build_group(tag)
    field.text = reduce_to_one_line(str(value))
    return field if field.text else None


def parse_xml(xml: str) -> Element:
    return etree.fromstring(xml.encode(), etree.XMLParser(resolve_entities=False))


def find_text(root: Element, path: str) -> str:
    """Return the text at `path`, whose tags have no namespace, or the empty string."""
    return root.findtext("/".join(f"{{{NAMESPACE}}}{tag}" for tag in path.split("/"))) or ""


def get_document_id(root: Element) -> str:
    """Return the Id of the signed element, which is the first child in every document."""
    return str(root[0].attrib["Id"])


def get_access_key(nfse: Element) -> str:
    return get_document_id(nfse).removeprefix("NFS")


def get_environment_code() -> str:
    return PRODUCTION_ENVIRONMENT_CODE if settings.NFSE_IS_PRODUCTION else RESTRICTED_ENVIRONMENT_CODE


def get_signing_time() -> datetime:
    signing_time = timezone.now() - CLOCK_SKEW_MARGIN
    return signing_time.astimezone(ZoneInfo("America/Sao_Paulo")).replace(microsecond=0)
