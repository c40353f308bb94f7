import { termsOf } from './terms.ts';

/** Words from other walks of life. The notes may use them in an example, but a message that does is seldom a doubt. */
const ELSEWHERE = new Set(
  termsOf(`
  movie film cinema song singer actor actress hero episode web netflix anime cartoon novel poem lyrics album guitar piano dance trailer
  meme reel youtube instagram whatsapp facebook snapchat spotify bollywood hollywood celebrity
  cricket ipl football soccer tennis badminton hockey kabaddi chess olympic fifa wicket batsman bowler innings pubg minecraft gaming
  recipe cook bake boil oven biryani paneer dosa curry pizza noodles soup snack breakfast lunch dinner tasty spicy chicken
  trip journey visit tourist vacation visa passport flight beach temple sightseeing weather rain snow monsoon
  gym workout yoga diet muscle pain fever headache cough acne hair skin sleep calories
  laptop iphone android wifi bluetooth charger screenshot ms python java javascript html css git keyboard font
  physics chemistry chemical biology atom molecule planet gravity organism geography river ocean mountain
  dog cat puppy pet kitten girlfriend boyfriend crush wedding horoscope zodiac hobby favourite bored outfit haircut bicycle
  morning night tonight weekend robot bot chatbot sky sun moon star translate korean french spanish japanese scooty bullet`),
);

export const isFromElsewhere = (term: string): boolean => ELSEWHERE.has(term);

/** "Are you a real person?" is about the assistant, whatever its words. */
export const isAboutTheAssistant = (text: string): boolean =>
  /^\W*(?:(?:who|what|how) )?(?:are|r) (?:you|u) ?(?:an? |real|human|$|\W)/i.test(text);
