export const AIRPORT = {
  wronged: `My boyfriend promised to pick me up from the airport at 9pm on Sunday. I waited for fifty minutes and called him three times. He had fallen asleep after helping his brother move house. When he finally rang he said "just get a taxi, it's not a big deal". I told him that I can never count on him, and I stayed at a friend's that night without saying where I was.`,
  culprit: `I promised to pick my girlfriend up from the airport at 9pm on Sunday, but I had been helping my brother move house and I fell asleep. She waited for fifty minutes and called three times. When I woke up I told her "just get a taxi, it's not a big deal". She stayed at a friend's that night and she is still upset with me.`,
};
