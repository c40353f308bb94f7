import centralTendencyConcepts from '../concepts/centralTendency.json' with { type: 'json' };
import correlationConcepts from '../concepts/correlation.json' with { type: 'json' };
import dataPresentationConcepts from '../concepts/dataPresentation.json' with { type: 'json' };
import indexNumbersConcepts from '../concepts/indexNumbers.json' with { type: 'json' };
import * as algebra from '../families/algebra.ts';
import * as businessCalculus from '../families/businessCalculus.ts';
import * as centralTendency from '../families/centralTendency.ts';
import * as correlationAndRegression from '../families/correlationAndRegression.ts';
import * as counting from '../families/counting.ts';
import * as dataPresentation from '../families/dataPresentation.ts';
import * as dispersion from '../families/dispersion.ts';
import * as indexNumbers from '../families/indexNumbers.ts';
import * as probability from '../families/probability.ts';
import * as progressions from '../families/progressions.ts';
import * as ratioAndInterest from '../families/ratioAndInterest.ts';
import * as timeSeries from '../families/timeSeries.ts';
import type { Topic } from '../topic.ts';

export const mathematicsTopics: Topic[] = [
  {
    id: 'foundation-arithmetic',
    title: 'Arithmetic',
    level: 'foundation',
    chapters: [{ paper: '3', title: 'Arithmetic' }],
    aliases: ['Business Arithmetic', 'Commercial Arithmetic'],
    families: Object.values({ ...ratioAndInterest, ...progressions }),
  },
  {
    id: 'foundation-algebra',
    title: 'Algebra',
    level: 'foundation',
    chapters: [{ paper: '3', title: 'Algebra' }],
    aliases: ['Basic Algebra'],
    families: Object.values({ ...algebra, ...counting }),
  },
  {
    id: 'foundation-calculus',
    title: 'Calculus in business',
    level: 'foundation',
    chapters: [{ paper: '3', title: 'Calculus - Application in Business' }],
    aliases: ['Calculus', 'Differential Calculus'],
    families: Object.values(businessCalculus),
  },
  {
    id: 'foundation-data-presentation',
    title: 'Representation of data',
    level: 'foundation',
    chapters: [{ paper: '3', title: 'Statistical Representation of Data' }],
    aliases: ['Statistical Description of Data', 'Presentation of Data'],
    families: Object.values(dataPresentation),
    concepts: dataPresentationConcepts,
  },
  {
    id: 'foundation-central-tendency',
    title: 'Central tendency and dispersion',
    level: 'foundation',
    chapters: [{ paper: '3', title: 'Measures of Central Tendency and Dispersion' }],
    aliases: ['Averages and Dispersion'],
    families: Object.values({ ...centralTendency, ...dispersion }),
    concepts: centralTendencyConcepts,
  },
  {
    id: 'foundation-correlation',
    title: 'Correlation and regression',
    level: 'foundation',
    chapters: [{ paper: '3', title: 'Correlation and Regression' }],
    aliases: ['Correlation and Regression Analysis'],
    families: Object.values(correlationAndRegression),
    concepts: correlationConcepts,
  },
  {
    id: 'foundation-probability',
    title: 'Probability',
    level: 'foundation',
    chapters: [{ paper: '3', title: 'Probability' }],
    aliases: ['Theory of Probability'],
    families: Object.values(probability),
  },
  {
    id: 'foundation-index-numbers',
    title: 'Index numbers and time series',
    level: 'foundation',
    chapters: [{ paper: '3', title: 'Index Numbers and Time Series' }],
    aliases: ['Time Series and Index Numbers'],
    families: Object.values({ ...indexNumbers, ...timeSeries }),
    concepts: indexNumbersConcepts,
  },
];
