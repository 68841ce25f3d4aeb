const SummaryPdfRow = () => null;

export default SummaryPdfRow;
