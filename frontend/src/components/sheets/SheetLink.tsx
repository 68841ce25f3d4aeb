const SheetLink = (_props: { sheetId: string }) => null;

export default SheetLink;
