const WhatIfRow = () => null;

export default WhatIfRow;
