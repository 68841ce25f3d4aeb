const DailyQuestionCard = () => null;

export default DailyQuestionCard;
