const LockSetting = () => null;

export default LockSetting;
