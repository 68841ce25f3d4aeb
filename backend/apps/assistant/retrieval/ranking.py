from collections.abc import Container, Mapping
from dataclasses import dataclass
from enum import StrEnum
from heapq import nlargest

CANDIDATE_COUNT = 3
MIN_COVERAGE = 0.5
MIN_ANSWER_PROBABILITY = 0.7


class Outcome(StrEnum):
    ANSWER = "answer"
    CANDIDATES = "candidates"
    NO_SHEET = "no_sheet"


@dataclass(frozen=True)
class Ranking:
    # The probability that each sheet is the right one, given that a sheet covers the question.
    probabilities: Mapping[str, float]
    # The probability that a sheet covers the question.
    coverage: float

    @classmethod
    def from_choice(cls, sheet_id: str) -> "Ranking":
        return cls({sheet_id: 1.0}, coverage=1.0)

    @property
    def best_sheet_ids(self) -> tuple[str, ...]:
        return tuple(nlargest(CANDIDATE_COUNT, self.probabilities, self.probabilities.__getitem__))

    @property
    def outcome(self) -> Outcome:
        if not self.probabilities or self.coverage < MIN_COVERAGE:
            return Outcome.NO_SHEET
        if max(self.probabilities.values()) * self.coverage < MIN_ANSWER_PROBABILITY:
            return Outcome.CANDIDATES
        return Outcome.ANSWER

    def blend_with(self, other: "Ranking") -> "Ranking":
        """Average two rankings of the same sheets, each weighted by its coverage."""
        weight = self.coverage / (self.coverage + other.coverage)
        return Ranking(
            {
                sheet_id: weight * probability + (1 - weight) * other.probabilities[sheet_id]
                for sheet_id, probability in self.probabilities.items()
            },
            coverage=(self.coverage + other.coverage) / 2,
        )

    def restrict_to(self, sheet_ids: Container[str]) -> "Ranking":
        kept = {key: value for key, value in self.probabilities.items() if key in sheet_ids}
        return Ranking(kept, coverage=self.coverage * sum(kept.values()))
