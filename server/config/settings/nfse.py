"""NFS-e Nacional adapter settings."""
