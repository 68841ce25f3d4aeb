from dataclasses import dataclass

from apps.assistant.retrieval.passages import split_passages
from apps.content.selectors import AssistantContent

TITLE_WEIGHT = 3
KEYWORD_WEIGHT = 2


@dataclass(frozen=True)
class Example:
    text: str
    label: int
    weight: int = 1


def collect_synonyms(content: AssistantContent) -> dict[str, str]:
    """Merge the search lists. A term of several lists gets all of its expansions."""
    synonyms: dict[str, str] = {}
    for search_list in content.search_lists.values():
        for term, expansion in search_list.get("synonyms", {}).items():
            synonyms[term] = f"{synonyms.get(term, '')} {expansion}"
    return synonyms


def collect_examples(content: AssistantContent) -> list[Example]:
    """Label each sheet's texts with its index. Each exclusion list takes one further label."""
    search_lists = content.search_lists.values()
    examples = []
    for label, (sheet_id, sheet) in enumerate(content.sheets.items()):
        texts = [
            *sheet["sampleQuestions"],
            *(
                text
                for item in search_lists
                for text in item.get("questions", {}).get(sheet_id, [])
            ),
            *(passage.markdown for passage in split_passages(sheet["body"])),
        ]
        examples.append(Example(sheet["title"], label, TITLE_WEIGHT))
        examples += [Example(keyword, label, KEYWORD_WEIGHT) for keyword in sheet["keywords"]]
        examples += [Example(text, label) for text in texts]

    exclusion_lists = [item["exclusions"] for item in search_lists if item.get("exclusions")]
    # The models need an out-of-scope example even when the release has no exclusion list.
    for label, exclusions in enumerate(exclusion_lists or [[""]], start=len(content.sheets)):
        examples += [Example(text, label) for text in exclusions]
    return examples
