import re

from enquadre.core.text import remove_accents


def split_plain_words(text: str) -> list[str]:
    """Return the words and numbers of `text`, without accents or case."""
    return re.findall(r"[^\W\d_]+|\d+", remove_accents(text).casefold())
