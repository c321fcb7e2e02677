import unicodedata

from enquadre.core.text import remove_accents


def fold_to_ascii(text: str) -> str:
    return remove_accents(text).encode("ascii", "ignore").decode()


def reduce_to_one_line(text: str) -> str:
    """Collapse white space and drop control characters, which XML cannot hold."""
    return " ".join("".join(character if character.isprintable() else " " for character in text).split())


def reduce_to_latin_1(text: str) -> str:
    return reduce_to_one_line(
        unicodedata.normalize("NFKC", text).encode("latin-1", "ignore").decode("latin-1")
    )
