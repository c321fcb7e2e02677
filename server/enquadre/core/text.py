import re
import unicodedata

COMBINING_MARK_PATTERN = re.compile("[\u0300-\u036f]")


def remove_accents(text: str) -> str:
    return COMBINING_MARK_PATTERN.sub("", unicodedata.normalize("NFKD", text))
