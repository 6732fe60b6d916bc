// Hermes has neither crypto.getRandomValues, which uuid needs, nor Intl.PluralRules.
import 'intl-pluralrules';
import 'react-native-get-random-values';
