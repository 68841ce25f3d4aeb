from dataclasses import dataclass


@dataclass(frozen=True)
class Answer:
    sheet_id: str
    text: str


@dataclass(frozen=True)
class Candidates:
    sheet_ids: tuple[str, ...]


@dataclass(frozen=True)
class NoSheet:
    pass


Reply = Answer | Candidates | NoSheet
