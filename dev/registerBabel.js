// Lets Node scripts import the app's ES modules with the Babel preset that the phone bundles use.
require('@babel/register')();
