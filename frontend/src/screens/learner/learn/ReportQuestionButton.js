export const ReportQuestionButton = () => null;
