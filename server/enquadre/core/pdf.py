from typing import Any

import orjson
import typst
from django.conf import settings
from django.utils.translation import gettext as _

from enquadre.core.account_scope import get_active_account

APPS_DIRECTORY = settings.BASE_DIR / "enquadre"
FONTS_DIRECTORY = APPS_DIRECTORY / "core" / "static" / "core" / "fonts"


def render_pdf(template_path: str, *, title: str, data: dict[str, Any]) -> bytes:
    """Render a Typst template under the active account's letterhead.

    `template_path` is relative to the apps directory. The template imports /core/typst/layout.typ, which
    exposes `data`. It is passed as JSON, so markup in users' text is never interpreted.
    """
    account = get_active_account()
    letterhead = {
        "title": title,
        "author": account.name,
        "registration": _("Psychologist") + (f" · CRP {account.reg_number}" if account.reg_number else ""),
        "language": account.language[:2],
    }
    pdf: bytes = typst.compile(
        str(APPS_DIRECTORY / template_path),
        root=str(APPS_DIRECTORY),
        font_paths=[str(FONTS_DIRECTORY)],
        ignore_system_fonts=True,
        sys_inputs={
            "letterhead": orjson.dumps(letterhead).decode(),
            "data": orjson.dumps(data, default=str).decode(),
        },
    )
    return pdf
