const RightsUpdates = () => null;

export default RightsUpdates;
