"""Source definitions (sources.toml) and read access to their git clones."""

import subprocess
import tomllib
from dataclasses import dataclass
from pathlib import Path

SOURCES_PATH = Path(__file__).with_name("sources.toml")
IMAGE_SUFFIXES = (".jpg", ".jpeg", ".png", ".webp")


@dataclass(frozen=True)
class Source:
    name: str
    repository: str
    commit: str
    directory: str
    reader: str
    label_limit: int
    weight: float
    commercial: bool = False


def load_sources() -> dict[str, Source]:
    tables = tomllib.loads(SOURCES_PATH.read_text(encoding="utf-8"))
    return {name: Source(name=name, **table) for name, table in tables.items()}


class Clone:
    """Reads files of `source.commit` without a checkout. Use as a context manager."""

    def __init__(self, clones_directory: Path, source: Source) -> None:
        git_command = ["git", "-C", str(clones_directory / source.repository)]
        listing = subprocess.check_output([*git_command, "ls-tree", "-rz", source.commit])
        entries = (entry.split("\t", 1) for entry in listing.decode().split("\0") if entry)
        self._object_ids = {path: header.split()[2] for header, path in entries}
        self._prefix = "" if source.directory == "." else f"{source.directory}/"
        self._process = subprocess.Popen(
            [*git_command, "cat-file", "--batch"], stdin=subprocess.PIPE, stdout=subprocess.PIPE
        )

    def __enter__(self) -> "Clone":
        return self

    def __exit__(self, *exception_info: object) -> None:
        self._process.communicate()

    def list_images(self) -> list[str]:
        return [
            path
            for path in self._object_ids
            if path.startswith(self._prefix) and path.lower().endswith(IMAGE_SUFFIXES)
        ]

    def read_file(self, path: str) -> bytes:
        """Return the file's content, or no bytes when the clone lacks its blob."""
        assert self._process.stdin and self._process.stdout
        self._process.stdin.write(f"{self._object_ids[path]}\n".encode())
        self._process.stdin.flush()
        header = self._process.stdout.readline().split()
        if header[-1] == b"missing":
            return b""
        return self._process.stdout.read(int(header[-1]) + 1)[:-1]
