import re
import unicodedata


def split_plain_words(text: str) -> list[str]:
    """Return the words and numbers of `text`, without accents or case."""
    characters = unicodedata.normalize("NFKD", text).casefold()
    return re.findall(r"[^\W\d_]+|\d+", re.sub("[\u0300-\u036f]", "", characters))
