from django.utils.translation import gettext as _

from enquadre.core.formatting import format_long_date
from enquadre.core.pdf import render_pdf
from enquadre.supervision.models import Opinion


def render_opinion_pdf(opinion: Opinion) -> bytes:
    title = _("Supervision opinion")
    data = {
        "title_parts": title.split(" ", maxsplit=1),
        "fields": [
            {"name": _("Case alias"), "value": opinion.case.alias},
            {"name": _("Date of the opinion"), "value": format_long_date(opinion.date)},
        ],
        "body": opinion.body,
        "notice": _("Confidential supervision document. The case is identified only by an alias."),
    }
    return render_pdf("supervision/typst/opinion.typ", title=title, data=data)
