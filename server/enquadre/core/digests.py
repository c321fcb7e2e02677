import hashlib


def compute_sha256(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()
