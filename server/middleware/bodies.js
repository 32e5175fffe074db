import express from 'express';
import { badInput, Refusal } from '../services/Refusal.js';

function jsonBody(limit) {
  const parse = express.json({ limit });
  return (req, res, next) =>
    parse(req, res, (error) => {
      if (!error) return next();
      next(
        error.status === 413
          ? new Refusal(413, 'too_large', `That is too much to send at once. The limit is ${limit}`)
          : badInput('body', 'The request could not be read as JSON'),
      );
    });
}

export const smallBody = jsonBody('10 KB');

export const largeBody = jsonBody('5 MB');
